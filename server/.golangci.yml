version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - errname
    - errorlint
    - exhaustive
    - intrange
    - nilerr
    - noctx
    - nolintlint
    - sloglint
    - unconvert
    - usestdlibvars
    - usetesting
  settings:
    exhaustive:
      default-signifies-exhaustive: true
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    presets:
      # Close on a reader and printing to the terminal have no error worth handling.
      - std-error-handling
formatters:
  enable:
    - gofmt
