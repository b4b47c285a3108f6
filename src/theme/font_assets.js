import {FONT_FAMILY} from './typography';

export const FONT_ASSETS = {
  [FONT_FAMILY.regular]: require('pretendard/dist/public/static/Pretendard-Regular.otf'),
  [FONT_FAMILY.medium]: require('pretendard/dist/public/static/Pretendard-Medium.otf'),
  [FONT_FAMILY.semibold]: require('pretendard/dist/public/static/Pretendard-SemiBold.otf'),
  [FONT_FAMILY.bold]: require('pretendard/dist/public/static/Pretendard-Bold.otf'),
};
