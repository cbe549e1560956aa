import type { CommonErrorCode } from '../../../core';
import type { ErrorTexts } from '../../errorTexts';

export const commonErrors: ErrorTexts<CommonErrorCode> = {
  unexpected: { title: '出错了', description: '操作未能完成，请重试。' },
  cancelled: { title: '已停止', description: '操作在完成前已停止。' },
  not_found: { title: '内容不存在', description: '该内容已被删除。' },
  database_open_failed: {
    title: '无法打开你的数据',
    description: '数据未被修改或删除。请确认手机有可用空间，然后重试。',
  },
  database_too_new: {
    title: '请更新 Keyfold',
    description: '这些数据由较新版本的 Keyfold 保存，更新应用后即可打开。',
  },
  storage_failed: {
    title: '存储出错',
    description: 'Keyfold 无法在这部手机上读取或保存数据，请重试。',
  },
  storage_full: { title: '手机存储空间已满', description: '请清理一些空间，然后重试。' },
  keystore_failed: {
    title: '密钥库不可用',
    description: 'Keyfold 无法使用手机的安全密钥库。请解锁手机后重试。',
  },
  permission_denied: { title: '未获得权限', description: '请在系统设置中为 Keyfold 开启权限。' },
};
