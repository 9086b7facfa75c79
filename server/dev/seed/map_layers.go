package seed

import "context"

func (s seeder) seedMapLayers(context.Context) error { return nil }
