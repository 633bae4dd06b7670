export const accountErrors = {
  wrong_credentials: [401, 'Wrong e-mail address or password'],
  account_deleted: [401, 'This account has been deleted'],
  email_taken: [409, 'This address already has an account'],
  email_already_confirmed: [409, 'This address is already confirmed'],
  wrong_code: [400, 'This code is wrong or has expired'],
  profile_locked: [403, 'Ask an officer to change a verified profile'],
  apple_disabled: [403, 'This server is not set up for Apple sign-in'],
  apple_token_invalid: [401, 'Apple sign-in could not be verified'],
  apple_email_missing: [400, 'This Apple account has no verified e-mail address'],
} as const;
