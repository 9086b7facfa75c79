package tournament

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/devicetime"
	"weighpoint/server/internal/problem"
	"weighpoint/server/internal/weight"
)

var errWeighOfOtherEntrant = problem.Conflict("This fish belongs to another team.")

// SaveWeigh adds or edits a fish, unless the stored one is later, and returns what is stored.
func (s *Service) SaveWeigh(ctx context.Context, hostID uuid.UUID, input contract.WeighInput) (contract.Weigh, error) {
	var stored db.Weigh
	err := s.runWrite(ctx, func(tx transaction) error {
		locked, err := tx.lockEntrantEvent(ctx, hostID, input.EntrantID)
		if err != nil {
			return err
		}
		stored, err = tx.queries.GetWeigh(ctx, input.ID)
		isStored := err == nil
		switch {
		case err != nil && !errors.Is(err, pgx.ErrNoRows):
			return fmt.Errorf("get weigh: %w", err)
		case isStored && stored.EntrantID != input.EntrantID:
			return errWeighOfOtherEntrant
		case isStored && locked.State == stateFinal && isRepeatOf(stored, input):
			// The fish was counted before Finalise and only the response was lost.
			return nil
		}
		if err := locked.requireLive(); err != nil ||
			devicetime.Clamp(input.UpdatedAt, tx.now).Before(stored.UpdatedAt) {
			return err
		}
		if !isStored || stored.IsDeleted {
			if err := tx.checkWeighCount(ctx, input.EntrantID); err != nil {
				return err
			}
		}
		if stored, err = tx.storeWeigh(ctx, input); err != nil {
			return err
		}
		return tx.markEventChanged(ctx, locked)
	})
	return contract.Weigh{
		ID: stored.ID, EntrantID: stored.EntrantID, WeightLb: weight.Weight(stored.Weight).Pounds(),
		IsBigFish: stored.IsBigFish, EnteredAt: stored.EnteredAt, UpdatedAt: stored.UpdatedAt,
	}, err
}

func isRepeatOf(stored db.Weigh, input contract.WeighInput) bool {
	return !stored.IsDeleted && stored.IsBigFish == input.IsBigFish &&
		weight.Weight(stored.Weight) == weight.FromPounds(input.WeightLb)
}

func (tx transaction) checkWeighCount(ctx context.Context, entrantID uuid.UUID) error {
	weighCount, err := tx.queries.CountWeighs(ctx, entrantID)
	if err == nil && weighCount >= maxWeighCount {
		return problem.Invalid("weightLb", fmt.Sprintf("A team can weigh at most %d fish.", maxWeighCount))
	}
	return wrapError("count weighs", err)
}

func (tx transaction) storeWeigh(ctx context.Context, input contract.WeighInput) (db.Weigh, error) {
	stored, err := tx.queries.SaveWeigh(ctx, db.SaveWeighParams{
		ID:        input.ID,
		EntrantID: input.EntrantID,
		Weight:    int64(weight.FromPounds(input.WeightLb)),
		IsBigFish: input.IsBigFish,
		EnteredAt: devicetime.Clamp(input.EnteredAt, tx.now),
		UpdatedAt: devicetime.Clamp(input.UpdatedAt, tx.now),
	})
	return stored, wrapLookupError("save weigh", err, errWeighOfOtherEntrant)
}

// DeleteWeigh leaves a tombstone, unless the fish was edited after deletedAt. A nil deletedAt means now.
func (s *Service) DeleteWeigh(ctx context.Context, hostID, id uuid.UUID, deletedAt *time.Time) error {
	return s.runWrite(ctx, func(tx transaction) error {
		stored, err := tx.queries.GetWeigh(ctx, id)
		if err != nil {
			return wrapLookupError("get weigh", err, nil)
		}
		locked, err := tx.lockEntrantEvent(ctx, hostID, stored.EntrantID)
		if err != nil {
			return err
		}
		if err := locked.requireLive(); err != nil {
			return err
		}
		if err := tx.queries.DeleteWeigh(
			ctx,
			db.DeleteWeighParams{ID: id, DeletedAt: devicetime.Clamp(getValueOr(deletedAt, tx.now), tx.now)},
		); err != nil {
			return fmt.Errorf("delete weigh: %w", err)
		}
		return tx.markEventChanged(ctx, locked)
	})
}

// SaveWeighSlip replaces an entrant's slip, unless the stored one is later, and returns what is stored.
// It ignores allowsBags and allowsPenalties: a slip queued offline must survive a change of those options.
func (s *Service) SaveWeighSlip(
	ctx context.Context,
	hostID, entrantID uuid.UUID,
	slip contract.WeighSlip,
) (contract.WeighSlip, error) {
	var stored db.WeighSlip
	err := s.runWrite(ctx, func(tx transaction) error {
		locked, err := tx.lockEntrantEvent(ctx, hostID, entrantID)
		if err != nil {
			return err
		}
		if err := locked.requireLive(); err != nil {
			return err
		}
		if err := locked.checkSlip(slip); err != nil {
			return err
		}
		if stored, err = tx.storeWeighSlip(ctx, entrantID, slip); err != nil {
			return err
		}
		return tx.markEventChanged(ctx, locked)
	})
	if err != nil {
		return contract.WeighSlip{}, err
	}
	return convertWeighSlip(stored)
}

func (e event) checkSlip(slip contract.WeighSlip) error {
	switch bag := slip.Bag; {
	case bag == nil:
		return nil
	case bag.FishCount > int(e.MaxFish):
		return problem.Invalid("bag.fishCount", fmt.Sprintf("The limit in this tournament is %d fish.", e.MaxFish))
	case bag.WeightLb > float64(bag.FishCount*maxFishPounds):
		return problem.Invalid(
			"bag.weightLb",
			fmt.Sprintf("That is more than %d lb a fish. Check the decimal point.", maxFishPounds),
		)
	case slip.DeadFishCount > bag.FishCount:
		return problem.Invalid("deadFishCount", "There can't be more dead fish than fish in the bag.")
	case getValueOr(bag.BigFishLb, 0) > bag.WeightLb:
		return problem.Invalid("bag.bigFishLb", "The big fish can't weigh more than the bag.")
	case lacksRankedFish(*bag, contract.TournamentFormat(e.Format)):
		return problem.Invalid("bag.bigFishLb", "This tournament is ranked by the heaviest fish. Enter its weight.")
	default:
		return nil
	}
}

func lacksRankedFish(bag contract.Bag, format contract.TournamentFormat) bool {
	return format == contract.TournamentFormatBigFishOnly && bag.FishCount > 1 && bag.BigFishLb == nil
}

func (tx transaction) storeWeighSlip(
	ctx context.Context,
	entrantID uuid.UUID,
	slip contract.WeighSlip,
) (db.WeighSlip, error) {
	deductions, err := json.Marshal(slip.Deductions)
	if err != nil {
		return db.WeighSlip{}, fmt.Errorf("encode deductions: %w", err)
	}
	bag := getValueOr(slip.Bag, contract.Bag{})
	err = tx.queries.SaveWeighSlip(ctx, db.SaveWeighSlipParams{
		EntrantID:        entrantID,
		Status:           string(slip.Status),
		BagFishCount:     int32(bag.FishCount),
		BagWeight:        int64(weight.FromPounds(bag.WeightLb)),
		BagBigFishWeight: int64(weight.FromPounds(getValueOr(bag.BigFishLb, 0))),
		BagEnteredAt:     devicetime.Clamp(bag.EnteredAt, tx.now),
		DeadFishCount:    int32(slip.DeadFishCount),
		Deductions:       deductions,
		UpdatedAt:        devicetime.Clamp(slip.UpdatedAt, tx.now),
	})
	if err != nil {
		return db.WeighSlip{}, fmt.Errorf("save weigh slip: %w", err)
	}
	stored, err := tx.queries.GetWeighSlip(ctx, entrantID)
	return stored, wrapError("get weigh slip", err)
}

func (tx transaction) lockEntrantEvent(ctx context.Context, hostID, entrantID uuid.UUID) (event, error) {
	if err := tx.lockHost(ctx, &hostID); err != nil {
		return event{}, err
	}
	entrant, err := tx.queries.GetEntrant(ctx, entrantID)
	if err != nil {
		return event{}, wrapLookupError("get entrant", err, errEntrantNotFound)
	}
	if entrant.IsDeleted {
		return event{}, errEntrantNotFound
	}
	return tx.getHostedEvent(ctx, hostID, entrant.TournamentID)
}
