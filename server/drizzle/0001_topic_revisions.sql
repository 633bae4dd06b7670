CREATE TABLE "topic_revisions" (
	"audience_key" text NOT NULL,
	"topic" text NOT NULL,
	"revision" uuid NOT NULL,
	CONSTRAINT "topic_revisions_audience_key_topic_pk" PRIMARY KEY("audience_key","topic")
);
