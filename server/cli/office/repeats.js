/** Commander keeps the last of an option that is given twice. This refuses it, in every command. */
export function refuseRepeatedOptions(command) {
  const given = new Set();
  for (const option of command.options) {
    command.on(`option:${option.name()}`, () => {
      if (given.has(option.attributeName()))
        command.error(`error: ${option.long} was given twice. Give it once.`);
      given.add(option.attributeName());
    });
  }
  command.commands.forEach(refuseRepeatedOptions);
}
