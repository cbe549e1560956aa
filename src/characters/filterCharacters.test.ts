import type { CharacterSummary } from '../core';
import { filterCharacters } from './filterCharacters';

function createSummary(name: string, tags: string[]): CharacterSummary {
  return { id: name, name, nickname: '', avatarPath: null, excerpt: '', tags };
}

const characters = [
  createSummary('Maren Holt', ['Story', 'Mystery']),
  createSummary('Zoë', ['Story']),
  createSummary('林月', ['中文']),
];

test.each([
  [' ', ['Maren Holt', 'Zoë', '林月']],
  ['HOL', ['Maren Holt']],
  ['zoe', ['Zoë']],
  ['story', ['Maren Holt', 'Zoë']],
  ['story maren', ['Maren Holt']],
  ['月', ['林月']],
  ['%', []],
])('the query %j finds %j', (query, expectedNames) => {
  expect(filterCharacters(characters, query).map(({ name }) => name)).toEqual(expectedNames);
});
