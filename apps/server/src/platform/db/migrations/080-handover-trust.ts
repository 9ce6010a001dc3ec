import { DAY } from '@organizer/core/dates/instant';
import { type ColumnDefinitionBuilder, type Migration, sql } from 'kysely';
import { owned, partOf, primaryKey, required } from './columns';

const zeroAtFirst = (column: ColumnDefinitionBuilder) => column.notNull().defaultTo(0);

export const handoverTrust: Migration = {
  async up(db) {
    const { schema } = db;
    const plans = schema.alterTable('plans');
    await plans.addColumn('reminded_at', 'bigint', zeroAtFirst).execute();
    await plans.addColumn('paused_until', 'bigint').execute();
    await plans.addColumn('rehearsed_at', 'bigint').execute();
    // The job looks at these again, and so finds their reminders.
    await db
      .updateTable('plans')
      .set({ due_at: 0, reminded_at: sql`last_active_at` })
      .where('status', 'in', ['warning', 'paused'])
      .execute();

    const contacts = schema.alterTable('contacts');
    await contacts.addColumn('email_digest', 'text').execute();
    await contacts.addColumn('addressed_at', 'bigint', zeroAtFirst).execute();
    await contacts.addColumn('request_wait_days', 'integer').execute();
    await contacts.addColumn('sealed_passphrase', 'bytea').execute();
    await contacts.addColumn('doubt', 'text').execute();
    await contacts.addColumn('check_at', 'bigint').execute();
    await contacts.addColumn('check_sent_at', 'bigint').execute();
    await db
      .updateTable('contacts')
      .set({ check_at: sql`verified_at + ${365 * DAY}` })
      .execute();
    await schema.createIndex('contacts_by_address').on('contacts').column('email_digest').execute();
    await schema.createIndex('contacts_by_check_date').on('contacts').column('check_at').execute();

    // Made anew, because a contact can now have a rehearsal beside a real grant, and SQLite cannot drop a constraint.
    await schema
      .createTable('new_grants')
      .addColumn('id', 'text', primaryKey)
      .addColumn('owner_id', 'text', owned)
      .addColumn('contact_id', 'text', (column) => partOf('contacts.id')(column).notNull())
      .addColumn('sealed', 'bytea', required)
      .addColumn('released_at', 'bigint', required)
      .addColumn('code_digest', 'text')
      .addColumn('expires_at', 'bigint')
      .addColumn('tries', 'integer', required)
      .addColumn('opened_at', 'bigint')
      .addColumn('revoked_at', 'bigint')
      .addColumn('rehearsal', 'integer', zeroAtFirst)
      .addColumn('suspended_until', 'bigint', zeroAtFirst)
      .addColumn('remind_at', 'bigint')
      .addUniqueConstraint('one_grant_each', ['contact_id', 'rehearsal'])
      .execute();
    await sql`insert into new_grants select grants.*, 0, 0, expires_at from grants`.execute(db);
    await schema.dropTable('grants').execute();
    await schema.alterTable('new_grants').renameTo('grants').execute();
    await schema.createIndex('grants_by_owner').on('grants').column('owner_id').execute();
    await schema.createIndex('grants_by_reminder').on('grants').column('remind_at').execute();

    await schema
      .createTable('requests')
      .addColumn('contact_id', 'text', (column) => primaryKey(partOf('contacts.id')(column)))
      .addColumn('owner_id', 'text', owned)
      .addColumn('notice_owed_days', 'integer', required)
      .addColumn('notice_ends_at', 'bigint', required)
      .addColumn('outage_holds', 'integer', required)
      .addColumn('reminded_at', 'bigint', required)
      .addColumn('due_at', 'bigint', required)
      .execute();
    await schema.createIndex('requests_by_owner').on('requests').column('owner_id').execute();

    await schema
      .createTable('second_addresses')
      .addColumn('id', 'text', primaryKey)
      .addColumn('owner_id', 'text', (column) => owned(column).unique())
      .addColumn('sealed', 'bytea', required)
      .addColumn('verified_at', 'bigint')
      .execute();

    await schema
      .createTable('handover_events')
      .addColumn('id', 'text', primaryKey)
      .addColumn('owner_id', 'text', owned)
      .addColumn('at', 'bigint', required)
      .addColumn('sealed', 'bytea', required)
      .addColumn('repeat_digest', 'text', (column) => column.unique())
      .execute();
    await schema
      .createIndex('handover_events_by_owner')
      .on('handover_events')
      .columns(['owner_id', 'id'])
      .execute();
  },
};
