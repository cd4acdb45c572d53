/** 'Jan 8, 2027, 3:25 PM · Simulator' */
export const describeRecording = ({ createdAt, source }, t) =>
  `${t('recordings.date', { date: new Date(createdAt) })} · ${t(`recordings.sources.${source}`)}`;
