/**
 * Why a mail did not go. `later`: the mail server asked for another try. `never`: it refuses this recipient or
 * message for good. `server`: it cannot be reached, or refuses our sign-in or sender, so no mail can go.
 * The message names no address, so it can be logged.
 */
export class MailFailure extends Error {
  constructor(
    readonly kind: 'later' | 'never' | 'server',
    message: string,
  ) {
    super(message);
  }
}
