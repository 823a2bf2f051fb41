/** Lists every deletion and transposition in `text`, and every use of `characters` as a typo. */
export function listSingleEdits(text, characters) {
  return [...text].flatMap((current, index) => {
    const head = text.slice(0, index);
    const tail = text.slice(index + 1);
    return [
      head + tail,
      head + tail.charAt(0) + current + tail.slice(1),
      ...characters.flatMap((character) => [
        head + character + tail,
        head + character + current + tail,
      ]),
    ];
  });
}
