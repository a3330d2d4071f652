export type RuleErrorCode =
  | 'blank_text'
  | 'challenge_limit'
  | 'date_not_tickable'
  | 'future_date'
  | 'goal_step_limit'
  | 'incomplete_answers'
  | 'invalid_phone_number'
  | 'personal_value_limit'
  | 'session_locked'
  | 'steps_not_viewed';

/** An expected refusal, thrown before any write. A screen chooses its wording by `code`. */
export class RuleError extends Error {
  readonly code: RuleErrorCode;

  constructor(code: RuleErrorCode, message: string) {
    super(message);
    this.name = 'RuleError';
    this.code = code;
  }
}

export function isRuleError(error: unknown, code: RuleErrorCode): boolean {
  return error instanceof RuleError && error.code === code;
}

export function assertNotInFuture(date: string, currentDate: string): void {
  if (date > currentDate) {
    throw new RuleError('future_date', `date ${date} is after currentDate ${currentDate}`);
  }
}
