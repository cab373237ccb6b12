/** The first item of the list at `path` that satisfies `predicate`. */
export async function findRecord(account, path, predicate = () => true) {
  const record = (await account.call('GET', path)).items.find(predicate);
  if (!record) throw new Error(`GET ${path} returned no item that satisfies ${predicate}`);
  return record;
}

/** A stop's `prepare` that sets the route param `paramName` to the id that `findRecord` finds. */
export function withRecordId(paramName, path, predicate) {
  return async (account) => ({ [paramName]: (await findRecord(account, path, predicate)).id });
}
