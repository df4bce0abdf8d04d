import { describe, expect, it } from "vitest";
import { ConfigError, loadConfig } from "./config";

const REQUIRED_VARIABLES = {
  DATABASE_URL: "postgres://triplate:password@localhost/triplate",
  PORT: "3000",
  PUBLIC_URL: "https://api.example.com/",
  SESSION_SECRET: "s".repeat(32),
  SMTP_URL: "smtp://mail.example.com",
  MAIL_FROM: "Triplate <no-reply@example.com>",
  MEDIA_DIR: "/var/lib/triplate",
  REVIEWER_EMAILS: " Ann@Example.com, bob@example.com,",
};

describe("loadConfig", () => {
  it("normalizes the addresses of REVIEWER_EMAILS", () => {
    expect(loadConfig(REQUIRED_VARIABLES).reviewerEmails).toEqual(["ann@example.com", "bob@example.com"]);
  });

  it("removes the trailing slash of PUBLIC_URL", () => {
    expect(loadConfig(REQUIRED_VARIABLES).publicUrl).toBe("https://api.example.com");
  });

  it.each(Object.keys(REQUIRED_VARIABLES))("reports a blank %s as required", name => {
    expect(() => loadConfig({ ...REQUIRED_VARIABLES, [name]: " " })).toThrow(new ConfigError(`${name} is required`));
  });

  it.each([
    ["DATABASE_URL", "mysql://localhost/triplate"],
    ["PORT", "http"],
    ["PORT", "70000"],
    ["PUBLIC_URL", "api.example.com"],
    ["PUBLIC_URL", "http://api.example.com"],
    ["PUBLIC_URL", "http://127.0.0.1.example.com"],
    ["SESSION_SECRET", "short"],
    ["SMTP_URL", "mail.example.com:25"],
    ["MAIL_FROM", "Triplate"],
    ["REVIEWER_EMAILS", "ann"],
    ["TRUST_PROXY", "true"],
    ["CLIP_UPLOADS_PER_HOUR", "0"],
    ["LLM_URL", "http://llm.example.com/v1"],
  ])("reports %s=%s as invalid", (name, value) => {
    expect(() => loadConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(`${name} is invalid`);
  });

  it.each(["http://localhost:3000", "http://127.0.0.1:3000", "http://[::1]:3000"])("accepts PUBLIC_URL=%s", url => {
    expect(loadConfig({ ...REQUIRED_VARIABLES, PUBLIC_URL: url }).publicUrl).toBe(url);
  });

  it.each(["postgresql:///triplate?host=/run/postgresql", "postgres://triplate@/triplate?host=/run/postgresql"])(
    "accepts the socket URL %s",
    url => {
      expect(loadConfig({ ...REQUIRED_VARIABLES, DATABASE_URL: url }).databaseUrl).toBe(url);
    },
  );

  it("accepts the S3 variables instead of MEDIA_DIR", () => {
    const s3Variables = {
      S3_ENDPOINT: "https://s3.example.com",
      S3_BUCKET: "clips",
      S3_ACCESS_KEY: "a",
      S3_SECRET_KEY: "s",
    };

    expect(loadConfig({ ...REQUIRED_VARIABLES, ...s3Variables, MEDIA_DIR: undefined }).s3?.bucket).toBe("clips");
  });

  it.each([
    ["S3_ENDPOINT", "S3_BUCKET"],
    ["LLM_URL", "LLM_CHAT_MODEL"],
  ])("requires %s when %s is set", (requiredName, name) => {
    expect(() => loadConfig({ ...REQUIRED_VARIABLES, [name]: "value" })).toThrow(`${requiredName} is required`);
  });
});
