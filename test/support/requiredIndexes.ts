import * as domain from '@entretempo/domain';

const EQUALITY_OPERATORS = ['==', 'in'];

/** Every query of the app and the functions is built by a `select*` function of the domain package. */
export function listQuerySpecs() {
  return Object.entries(domain)
    .filter(([name]) => name.startsWith('select'))
    .map(([name, buildSpec]) => ({ name, ...buildSpec('argument', 'argument') }));
}

/** Returns the composite index that `spec` needs, or null when single-field indexes serve it. */
export function getRequiredIndex({ collection, where, orderBy = [] }) {
  const equalityFields = where
    .filter(([, operator]) => EQUALITY_OPERATORS.includes(operator))
    .map(([fieldPath]) => ({ fieldPath, order: 'ASCENDING' }));
  const arrayFields = where
    .filter(([, operator]) => operator === 'array-contains')
    .map(([fieldPath]) => ({ fieldPath, arrayConfig: 'CONTAINS' }));
  const orderFields = orderBy.map(([fieldPath, direction]) => ({
    fieldPath,
    order: direction === 'asc' ? 'ASCENDING' : 'DESCENDING',
  }));
  const fields = [...equalityFields, ...arrayFields, ...orderFields];
  return orderFields.length > 0 && fields.length > 1
    ? { collectionGroup: collection, queryScope: 'COLLECTION', fields }
    : null;
}
