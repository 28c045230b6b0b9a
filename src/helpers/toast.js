import Toast from 'react-native-toast-message';

export const showNews = (text) => Toast.show({ type: 'news', text1: text, visibilityTime: 3500 });

export const showFailure = (text) =>
  Toast.show({ type: 'failure', text1: text, visibilityTime: 8000 });
