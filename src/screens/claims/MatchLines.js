import { createContext, use } from 'react';
import { listHiddenMatches } from '../../domain/searchMatches.js';
import MatchLine from './MatchLine.js';

/** Holds the query of the listed claims, so that a keystroke renders these lines and not the rows. */
export const QueryContext = createContext('');

export default function MatchLines({ claim }) {
  const query = use(QueryContext);
  return listHiddenMatches(claim, query).map((match, index) => (
    <MatchLine key={index} {...match} />
  ));
}
