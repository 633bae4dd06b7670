export const memberErrors = {
  unknown_group: [404, 'This group does not exist'],
  unknown_member: [404, 'This member record does not exist'],
  number_taken: [409, 'Another member has this number'],
  email_unconfirmed: [409, 'This account has not confirmed its address'],
  account_already_linked: [409, 'This account is already linked to a member record'],
  member_already_linked: [409, 'This member record already has an account'],
  group_exists: [409, 'This service already has a group with this name'],
  last_officer: [409, 'The association needs an officer. Name another one first'],
} as const;
