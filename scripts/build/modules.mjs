// Metro's scripts are lists of modules, each of which only defines itself. So they can be regrouped.

const BEGINNING = /^(?=__d\()/m;
/** A module ends with its id and the ids that it imports: a list, or an object if one of the imports is an `import()`. */
const ENDING = /\},(\d+),(\[[^\]]*\]|\{"\d+":.*\})\);\s*$/;

export function modulesIn(script) {
  return script.split(BEGINNING).map((code) => {
    const [, id, imports] = ENDING.exec(code) ?? [];
    if (!id) throw new Error(`Metro has written something other than a module: ${code.slice(0, 100)}`);
    return { id: Number(id), imports: Object.values(JSON.parse(imports)), code: `${code.trimEnd()}\n` };
  });
}

/** Those of `modules` that `roots` import, directly or through others among them. */
export function importedBy(roots, modules) {
  const byId = new Map(modules.map((module) => [module.id, module]));
  const found = new Set(roots);
  for (const { imports } of found) {
    for (const id of imports) if (byId.has(id)) found.add(byId.get(id));
  }
  return modules.filter((module) => found.has(module));
}

export const scriptOf = (modules) => modules.map(({ code }) => code).join('');

/** Cuts a script between its modules, into pieces of about equal size. */
export function cutInto(count, script) {
  const pieces = Array.from({ length: count }, () => '');
  let before = 0;
  for (const code of script.split(BEGINNING)) {
    pieces[Math.floor((count * before) / script.length)] += code;
    before += code.length;
  }
  return pieces;
}
