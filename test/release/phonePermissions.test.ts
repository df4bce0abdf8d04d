import { describe, expect, it } from "vitest";
import { runExpoCli } from "./expoCli";

const { stdout } = await runExpoCli("mobile", ["config", "--type", "introspect", "--json"]);
const { ios, android } = JSON.parse(stdout)._internal.modResults;

describe("Info.plist", () => {
  it("has a usage description for the camera", () => {
    expect(ios.infoPlist).toHaveProperty("NSCameraUsageDescription");
  });

  it.each(["NSMicrophone", "NSPhotoLibrary", "NSLocation", "NSFaceID"])("has no %s usage description", prefix => {
    expect(Object.keys(ios.infoPlist)).not.toContainEqual(expect.stringContaining(prefix));
  });

  it("disallows cleartext traffic", () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });
});

describe("AndroidManifest.xml", () => {
  const { manifest } = android.manifest;
  const permissionNames = manifest["uses-permission"]
    .filter(permission => permission.$["tools:node"] !== "remove")
    .map(permission => permission.$["android:name"]);

  it("requests the camera", () => {
    expect(permissionNames).toContain("android.permission.CAMERA");
  });

  it.each(["RECORD_AUDIO", "EXTERNAL_STORAGE", "READ_MEDIA", "SYSTEM_ALERT_WINDOW"])(
    "requests no %s permission",
    name => {
      expect(permissionNames).not.toContainEqual(expect.stringContaining(name));
    },
  );

  it("disallows cleartext traffic", () => {
    expect(manifest.application[0].$["android:usesCleartextTraffic"]).toBe("false");
  });
});
