export const memberRefusals = {
  unknown_group: [404, 'This group does not exist'],
  unknown_member: [404, 'This member record does not exist'],
  number_taken: [409, 'Another member has this number'],
  email_unconfirmed: [409, 'This account has not confirmed its address'],
  account_already_linked: [409, 'This account is already linked to a member record'],
  member_already_linked: [409, 'This member record already has an account'],
} as const;
