import { NoticeFormScreen } from './NoticeFormScreen';
import { NoticeScreen } from './NoticeScreen';
import { NoticesScreen } from './NoticesScreen';

export const screens = { Notices: () => NoticesScreen, Notice: () => NoticeScreen };
export const forms = { NoticeForm: () => NoticeFormScreen };
