flows:
  - '*Flow.yaml'
