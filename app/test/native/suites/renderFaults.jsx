import { render } from "@testing-library/react-native"
import {
  Modal,
  Pressable,
  ScrollView,
  Text,
  TextInput,
  View,
} from "react-native"
import { findRenderFaults } from "../support/renderFaults"

const FAULTY_TREES = {
  "outside Text": <View>0</View>,
  "does not apply className": <Modal className="flex-1" />,
  "no native style": <View className="cursor-pointer" />,
  flexShrink: (
    <View className="flex-row">
      <Text>Heat pump for two bedrooms</Text>
    </View>
  ),
  "inside an accessible view": (
    <Pressable>
      <Pressable />
    </Pressable>
  ),
  "ignores the label": <View role="img" aria-label="Signature" />,
  "escape gesture": <View onAccessibilityEscape={() => {}} />,
  "first tap": (
    <ScrollView>
      <TextInput />
    </ScrollView>
  ),
  "tap on an overlay": (
    <Pressable>
      <Modal />
    </Pressable>
  ),
}

test.each(Object.keys(FAULTY_TREES))(
  "findRenderFaults reports %j",
  (description) => {
    render(<View>{FAULTY_TREES[description]}</View>)

    expect(findRenderFaults()).toEqual([expect.stringContaining(description)])
  }
)
