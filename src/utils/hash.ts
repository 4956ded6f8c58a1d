/** Chooses one of `choices`, always the same one for the same `key`. */
export function chooseByHash<Choice>(choices: readonly [Choice, ...Choice[]], key: string): Choice {
  const hash = [...key].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return choices[hash % choices.length] ?? choices[0];
}
