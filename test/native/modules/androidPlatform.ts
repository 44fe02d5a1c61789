import { Platform } from 'react-native';

// Jest runs as iOS. Import this module before a library that reads the platform when it loads.
Platform.OS = 'android';
