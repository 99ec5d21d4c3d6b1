import { getCursor, getTotalOrder } from '@entretempo/domain';

const OPERATORS = {
  '==': (actual, operand) => actual === operand,
  '<=': (actual, operand) => actual !== null && actual <= operand,
  '>=': (actual, operand) => actual !== null && actual >= operand,
  in: (actual, operand) => operand.includes(actual),
};

/** Returns the `documents` that match the `QuerySpec`, in its order. */
export function executeQuery(spec, documents) {
  function compareToCursor(document, cursor) {
    const values = getCursor(spec, document);
    const index = values.findIndex((value, valueIndex) => value !== cursor[valueIndex]);
    if (index === -1) return 0;
    const [, direction] = getTotalOrder(spec)[index];
    const order = values[index] < cursor[index] ? -1 : 1;
    return direction === 'asc' ? order : -order;
  }

  return documents
    .filter((document) =>
      spec.where.every(([field, operator, operand]) =>
        OPERATORS[operator](document[field], operand),
      ),
    )
    .filter((document) => !spec.startAfter || compareToCursor(document, spec.startAfter) > 0)
    .filter((document) => !spec.endAt || compareToCursor(document, spec.endAt) <= 0)
    .sort((first, second) => compareToCursor(first, getCursor(spec, second)))
    .slice(0, spec.limit);
}
