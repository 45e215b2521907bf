import '@expo/metro-runtime';
