// Where the stores keep their state between launches.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage } from 'zustand/middleware';

export const savedState = createJSONStorage(() => AsyncStorage);
