import { replaceEqualDeep } from '@tanstack/react-query';

/** For `memo`. A refetch keeps a row's object only while its index stays, and one row leaving shifts all below it. */
export const sameItem = <T>(before: { item: T }, after: { item: T }): boolean =>
  replaceEqualDeep(before.item, after.item) === before.item;
