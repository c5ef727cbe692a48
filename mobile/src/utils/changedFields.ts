/** Returns the fields of currentValues whose JSON differs from that in initialValues. */
export function getChangedFields<Values extends object>(
  initialValues: Values,
  currentValues: Values,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const field in currentValues) {
    if (JSON.stringify(currentValues[field]) !== JSON.stringify(initialValues[field])) {
      changes[field] = currentValues[field];
    }
  }
  return changes;
}
