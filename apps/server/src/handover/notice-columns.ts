import type { Notice } from '@organizer/core/handover/notice';
import type { NoticeColumns } from '../platform/db/tables/handover';

export const noticeIn = (row: NoticeColumns): Notice => ({
  noticeOwedDays: row.notice_owed_days,
  noticeEndsAt: row.notice_ends_at,
  outageHolds: row.outage_holds,
  remindedAt: row.reminded_at,
});

export const noticeColumnsOf = (notice: Notice): NoticeColumns => ({
  notice_owed_days: notice.noticeOwedDays,
  notice_ends_at: notice.noticeEndsAt,
  outage_holds: notice.outageHolds,
  reminded_at: notice.remindedAt,
});
