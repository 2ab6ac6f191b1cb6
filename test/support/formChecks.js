/** Declares the tests of a length limit on each field in `names`. */
export function testLengthLimit(validateValues, limit, names) {
  test.each(names)(`%s accepts ${limit} characters`, (name) => {
    expect(validateValues({ [name]: 'x'.repeat(limit) }).errors).toEqual({});
  });

  test.each(names)(`%s rejects ${limit + 1} characters`, (name) => {
    expect(validateValues({ [name]: 'x'.repeat(limit + 1) }).errors[name]).toMatch(
      'characters or fewer',
    );
  });
}

/** A pattern that backtracks quadratically would exceed the test timeout on these pastes. */
export function testLargePaste(validateValues, names) {
  describe.each([
    ['digits', '1'],
    ['spaces', ' '],
    ['groups', ',000'],
    ['labels', 'usd '],
  ])('a 1 MB paste of %s', (_name, unit) => {
    test.each(names)('is rejected in %s', (name) => {
      const text = `${'1'.padEnd(1_000_000, unit)}x`;
      expect(Object.keys(validateValues({ [name]: text }).errors)).toEqual([name]);
    });
  });
}
