import { useState } from "react";
import { View } from "react-native";

const mockExpoVideo = {
  useVideoPlayer(source, configurePlayer) {
    const [player] = useState(() => {
      const newPlayer = { source, play: jest.fn() };
      configurePlayer(newPlayer);
      return newPlayer;
    });
    return player;
  },
  VideoView: props => <View testID="video-view" {...props} />,
};

jest.mock("expo-video", () => mockExpoVideo);
