/** The names of the fields that have a value. An unknown name throws, or its value would be lost. */
export const givenFields = (fields, knownNames) => {
  const names = Object.keys(fields);
  const unknown = names.find((name) => !knownNames.includes(name));
  if (unknown) throw new TypeError(`There is no field named ${unknown}`);
  return names.filter((name) => fields[name] !== undefined);
};
