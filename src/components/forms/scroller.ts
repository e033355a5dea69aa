import { createContext, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

/** The scroll view that holds a form, so that a field can bring itself into view. */
export const ScrollerContext = createContext<RefObject<ScrollView | null> | undefined>(undefined);
