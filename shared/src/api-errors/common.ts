export const commonErrors = {
  invalid_input: [400, 'The request is not valid'],
  signed_out: [401, 'Sign in to continue'],
  members_only: [403, 'Only verified members can do this'],
  officers_only: [403, 'Only officers can do this'],
  not_found: [404, 'Not found'],
  id_taken: [409, 'This id belongs to another record'],
  already_sent: [409, 'Your earlier request had arrived, so these changes were not sent'],
  too_large: [413, 'The request is too large'],
  update_required: [426, 'Update Tanawub'],
  too_many_requests: [429, 'Too many attempts. Try again in a few minutes'],
} as const;
