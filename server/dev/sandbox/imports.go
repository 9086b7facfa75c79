package sandbox

func (s *Sandbox) configureImports() error { return nil }
