// Particles and endings that seldom occur inside a word, and whole short words.
const WORD_ENDING =
  /(?:[가-힣](?:[을를은는며의에와된될할]|에서|에게|으로|하여|하고|도록|거나|하면|되어|라도)|(?:^|\s)(?:및|등|또는|대한|관한|위한|따라|따른|경우))$/;

// A particle or ending that cannot stand alone, so it continues a word.
const DETACHED_ENDING =
  /^(?:[을를은는이가의에와과도만서게로써데지야다자]|으로|부터|하여)+(?![가-힣])/;

/**
 * A PDF does not record whether a Korean line wrapped at a space. This is true
 * only on strong evidence, because a space inside a word is the worse mistake.
 */
export function isWordBoundary(textBefore, textAfter, pageText) {
  const joinedSyllables = textBefore.slice(-1) + textAfter[0];
  return (
    WORD_ENDING.test(textBefore) &&
    !DETACHED_ENDING.test(textAfter) &&
    !pageText.includes(joinedSyllables)
  );
}
