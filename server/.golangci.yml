version: '2'

linters:
  default: standard
  enable:
    - depguard
    - errorlint
    - forbidigo
    - gocritic
    - modernize
    - nilerr
    - nolintlint
    - sloglint
    - unconvert
    - usestdlibvars
    - wastedassign
  settings:
    forbidigo:
      forbid:
        - pattern: ^t\.Skip(f|Now)?$
          msg: a test that cannot run must fail
    nolintlint:
      require-explanation: true
      require-specific: true
    depguard:
      # Dependencies point one way: entry point, app, httpapi, features, infrastructure.
      # Among features: account, gym, membership, schedule, recurring, booking and event, notification.
      rules:
        production:
          files: ['**/server/{api,cmd,internal,migrations}/**', '!$test']
          deny:
            - { pkg: matspot/server/dev, desc: production code holds no stand-ins }
            - { pkg: matspot/server/test, desc: production code holds no stand-ins }
        below-httpapi:
          files: ['**/internal/**', '!**/internal/{app,httpapi}/*']
          deny:
            - { pkg: github.com/gin-gonic, desc: only httpapi uses Gin }
            - { pkg: matspot/server/internal/app$ }
            - { pkg: matspot/server/internal/httpapi$ }
        below-account:
          files:
            ['**/internal/{auth,gym,membership,schedule,recurring,booking,event,notification}/*']
          deny:
            - { pkg: matspot/server/internal/account$ }
        below-gym:
          files: ['**/internal/{auth,membership,schedule,recurring,booking,event,notification}/*']
          deny:
            - { pkg: matspot/server/internal/gym$ }
        below-membership:
          files: ['**/internal/{auth,schedule,recurring,booking,event,notification}/*']
          deny:
            - { pkg: matspot/server/internal/membership$ }
        below-schedule:
          files: ['**/internal/{auth,recurring,booking,event,notification}/*']
          deny:
            - { pkg: matspot/server/internal/schedule$ }
        below-booking-and-event:
          files: ['**/internal/{auth,notification}/*']
          deny:
            - { pkg: matspot/server/internal/booking$ }
            - { pkg: matspot/server/internal/event$ }
        infrastructure:
          list-mode: lax
          files:
            - '**/internal/{apperror,authz,clock,config,jobs,jsoncache,localtime,mail,metrics,optional,pagination}/*'
            - '**/internal/{postgres,push,ratelimit,realtime,translation,upload,webpage}/*'
            - '!$test'
          allow:
            - matspot/server/internal/apperror
            - matspot/server/internal/clock
            - matspot/server/internal/jobs
            - matspot/server/internal/postgres
            - matspot/server/internal/translation
          deny:
            - { pkg: matspot/server/internal, desc: infrastructure imports no feature }
  exclusions:
    presets:
      - std-error-handling

formatters:
  enable:
    - goimports
  settings:
    goimports:
      local-prefixes:
        - matspot/server

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
