/* In a wide window the body is the phone. Its transform keeps the app's modals inside it. */
@media (min-width: 900px) {
  html {
    background: #d8dee6;
  }
  html body {
    position: absolute;
    top: max(12px, calc(50% - 422px));
    left: calc(50% - 430px);
    width: 390px;
    height: min(844px, calc(100% - 24px));
    overflow: visible;
    transform: translateZ(0);
  }
  body > div:not(:empty) {
    position: absolute;
    inset: 0;
    overflow: hidden;
    border-radius: 24px;
    transform: translateZ(0);
  }
}

.panel {
  position: absolute;
  inset: 0 auto 0 420px;
  display: flex;
  flex-direction: column;
  gap: 10px;
  width: 440px;
  overflow-y: auto;
  direction: ltr;
  color: #0f172a;
  font:
    13px/18px IBMPlexSansArabic_400Regular,
    sans-serif;
}
.panel section {
  padding: 12px 14px;
  border-radius: 14px;
  background: #fff;
}
.panel h2 {
  margin-bottom: 8px;
  color: #875b0b;
  font:
    11px/16px IBMPlexSansArabic_700Bold,
    sans-serif;
  letter-spacing: 1px;
  text-transform: uppercase;
}
.panel b {
  font-family: IBMPlexSansArabic_700Bold, sans-serif;
  font-weight: normal;
}
.panel small {
  display: block;
  color: #55647a;
  font-size: 12px;
}
.panel .tools {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 10px;
  margin-bottom: 4px;
}
.panel button {
  padding: 6px 10px;
  border-radius: 9px;
  background: #e7f3ec;
  color: #1b5e3f;
  text-align: start;
}
.panel a {
  color: #1b5e3f;
  text-decoration: underline;
}
.panel label {
  display: flex;
  align-items: center;
  gap: 6px;
}
.panel ul {
  max-height: 220px;
  overflow-y: auto;
}
.panel li {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 6px 0;
  border-top: 1px solid #e2e8f0;
}
.panel ul:has(iframe) {
  max-height: 440px;
}
.panel details {
  flex: 1;
}
.panel iframe {
  width: 100%;
  height: 380px;
}
.panel summary {
  cursor: pointer;
}
.panel p {
  white-space: pre-wrap;
}
