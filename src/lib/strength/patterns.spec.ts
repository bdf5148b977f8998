import {
  collapseRepeatedBlocks,
  computeEffectiveLength,
  countRepeats,
  findSequences
} from './patterns'

test.each([
  ['xabcdx', ['abcd']],
  ['CbA', ['cba']],
  ['qwerty', ['qwerty']],
  ['7890', ['7890']],
  ['asdfghjkl', ['asdfghjkl']],
  ['abcba', ['abc', 'cba']],
  ['abc-123', ['abc', '123']],
  ['ab12', []],
  ['aba', []]
])('finds the sequences of %s', (password, expectedSequences) => {
  expect(findSequences(password)).toEqual(expectedSequences)
})

test.each([
  ['aa', 0],
  ['aaaaaaa', 1],
  ['aaa111', 2],
  ['🔑🔑🔑', 1]
])('counts the repeats of %s', (password, expectedCount) => {
  expect(countRepeats(password)).toBe(expectedCount)
})

test.each([
  ['Aa1!'.repeat(3), 'Aa1!'],
  ['Aa1!'.repeat(5), 'Aa1!'],
  ['xAa1!Aa1!y', 'xAa1!y'],
  ['aaaa', 'aaaa']
])('collapses the repeated blocks of %s', (password, expected) => {
  expect(collapseRepeatedBlocks(password)).toBe(expected)
})

test('counts a repeat and a sequence as one character each', () => {
  expect(computeEffectiveLength('aaaa1234x')).toBe(3)
})
