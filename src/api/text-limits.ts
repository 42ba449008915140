// Generated from server/openapi.json by `npm run generate`.
export const textLimits = {
  "ClientId": {
    "minLength": 1,
    "maxLength": 100
  },
  "Comment": {
    "minLength": 1,
    "maxLength": 10000
  },
  "LongText": {
    "minLength": 0,
    "maxLength": 10000
  },
  "Reason": {
    "minLength": 3,
    "maxLength": 10000
  },
  "Title": {
    "minLength": 1,
    "maxLength": 200
  }
} as const;
