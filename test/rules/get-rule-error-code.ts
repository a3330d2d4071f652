import { RuleError, type RuleErrorCode } from '../../src/domain/rule-error';

/** Returns the code of the `RuleError` that `action` throws, or `undefined` if it succeeds. */
export function getRuleErrorCode(action: () => unknown): RuleErrorCode | undefined {
  try {
    action();
    return undefined;
  } catch (error) {
    if (error instanceof RuleError) return error.code;
    throw error;
  }
}
