import {pageClause} from 'services/database/sql';
import {readRecords} from './reads';

export const readAuthorities = (db, rest = '') =>
  readRecords(db, 'authority', `ORDER BY sortKey, id ${rest}`);

export const listAuthorities = (db, {page}) =>
  readAuthorities(db, pageClause(page));
