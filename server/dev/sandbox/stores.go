package sandbox

// StoreFakes are the fakes of this feature.
type StoreFakes struct{}

func (s *Sandbox) startStoreFakes() error { return nil }
