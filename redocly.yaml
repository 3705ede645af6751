apis:
  tranche:
    root: ./server/openapi.json
    x-openapi-ts:
      output: ./services/schema.ts
      default-non-nullable: false
