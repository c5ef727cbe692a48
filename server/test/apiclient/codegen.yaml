package: apiclient
output: client.gen.go
generate:
  client: true
additional-imports:
  - { package: matspot/server/api, alias: . }
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  nullable-type: true
