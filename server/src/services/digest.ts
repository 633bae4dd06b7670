import { hash } from 'node:crypto';

export const digest = (content: string) => hash('sha256', content, 'base64url');
