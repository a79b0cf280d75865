import { createSqlJsExecutor } from '../../test/helpers/createSqlJsExecutor';
import { applyMigrations } from './migrate';

const FIRST_MIGRATION = [
  'create table parents (id text primary key)',
  'create table children (parent_id text references parents(id) on delete cascade)',
  "insert into parents values ('a')",
  "insert into children values ('a')",
];
const TABLE_REBUILD = [
  'create table new_parents (id text primary key, name text)',
  'insert into new_parents (id) select id from parents',
  'drop table parents',
  'alter table new_parents rename to parents',
];

async function openVersionOne() {
  const { executeSql } = await createSqlJsExecutor();
  await applyMigrations(executeSql, [FIRST_MIGRATION]);
  return executeSql;
}

test('a table rebuild keeps the child rows', async () => {
  const executeSql = await openVersionOne();

  await applyMigrations(executeSql, [FIRST_MIGRATION, TABLE_REBUILD]);

  expect(await executeSql('select * from children', [])).toEqual([['a']]);
});

test.each([0, 1, 2, 3, 4])(
  'a failure after %i statements leaves version 1 whole',
  async (count) => {
    const executeSql = await openVersionOne();
    const failingMigration = [...TABLE_REBUILD.slice(0, count), 'invalid statement'];

    await expect(
      applyMigrations(executeSql, [FIRST_MIGRATION, failingMigration]),
    ).rejects.toThrow();

    const state = await executeSql('select * from parents, children, pragma_user_version', []);
    expect(state).toEqual([['a', 'a', 1]]);
  },
);

test('a migration that orphans a row is rolled back', async () => {
  const executeSql = await openVersionOne();

  const migration = applyMigrations(executeSql, [FIRST_MIGRATION, ['delete from parents']]);

  await expect(migration).rejects.toThrow('foreign key violations');
  expect(await executeSql('select * from parents', [])).toEqual([['a']]);
});

test('foreign keys are enforced afterwards', async () => {
  const executeSql = await openVersionOne();

  await expect(executeSql("insert into children values ('b')", [])).rejects.toThrow('FOREIGN KEY');
});
