export const accountRefusals = {
  wrong_credentials: [401, 'Wrong e-mail address or password'],
  email_taken: [409, 'This address already has an account'],
  email_already_confirmed: [409, 'This address is already confirmed'],
  wrong_code: [400, 'This code is wrong or has expired'],
  profile_locked: [403, 'Ask an officer to change a verified profile'],
} as const;
