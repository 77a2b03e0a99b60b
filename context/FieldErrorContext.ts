import { createContext } from 'react';
import type { View } from 'react-native';

/** Registers the view of an invalid field with the enclosing form, and returns the function that removes it. */
export type RegisterInvalidField = (view: View, announcement: string) => () => void;

export const FieldErrorContext = createContext<RegisterInvalidField | null>(null);
