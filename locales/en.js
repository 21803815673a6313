import about from './en/about';
import addressChecks from './en/addressChecks';
import aiImage from './en/aiImage';
import browser from './en/browser';
import certificate from './en/certificate';
import clinical from './en/clinical';
import common from './en/common';
import contentChecks from './en/contentChecks';
import food from './en/food';
import history from './en/history';
import payloads from './en/payloads';
import pro from './en/pro';
import scan from './en/scan';
import settings from './en/settings';
import summaries from './en/summaries';
import verdict from './en/verdict';

export default {
  about,
  aiImage,
  browser,
  certificate,
  checks: { ...addressChecks, ...contentChecks },
  clinical,
  common,
  food,
  history,
  payloads,
  pro,
  scan,
  settings,
  summaries,
  verdict,
};
