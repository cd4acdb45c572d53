// Everything that Home does not need. It loads right after Home is on screen.
export { default as ToastHost } from '../components/ToastHost';
export { default as Lesson } from '../screens/LessonScreen';
export { default as Lessons } from '../screens/LessonsScreen';
export { default as LiveInput } from '../screens/LiveInputScreen';
export { default as Play } from '../screens/PlayScreen';
export { default as Recording } from '../screens/RecordingScreen';
export { default as Recordings } from '../screens/RecordingsScreen';
export { default as Settings } from '../screens/SettingsScreen';
export { default as Vip } from '../screens/VipScreen';
