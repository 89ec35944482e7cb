import { type BinaryOperationNode, OperatorNode, PrimitiveValueListNode } from 'kysely';

/**
 * Recognises `x in (values)`. Both engines are given such a list as a single parameter,
 * so that a list of any length, even none, uses the same prepared statement.
 */
export function listTest({
  operator,
  rightOperand,
}: BinaryOperationNode): { operator: 'in' | 'not in'; values: readonly unknown[] } | undefined {
  if (!OperatorNode.is(operator) || !PrimitiveValueListNode.is(rightOperand)) return undefined;
  if (operator.operator !== 'in' && operator.operator !== 'not in') return undefined;
  return { operator: operator.operator, values: rightOperand.values };
}
