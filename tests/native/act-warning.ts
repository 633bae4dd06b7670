export const isActWarning = (message) =>
  /not wrapped in act|not configured to support act/.test(String(message));
