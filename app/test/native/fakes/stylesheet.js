// Stands for global.css, which Metro replaces with its compiled form.
import { StyleSheet } from "nativewind"
import { Platform } from "react-native"
// NativeWind skips this import under Jest, which leaves `className` without effect.
import "react-native-css-interop/dist/runtime/components"
import { readCompiledStyles } from "../support/compiledStyles"

StyleSheet.registerCompiled(readCompiledStyles(Platform.OS))
