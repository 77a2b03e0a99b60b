package mailer

import (
	"context"
	"fmt"
	"strings"
	"time"

	"tagstead/server/api"
	"tagstead/server/internal/mailer/mailerdb"
	"tagstead/server/internal/outbox"
)

const maxDigestLineCount = 10

// digestTopic is the first lines of one section, out of totalCount.
type digestTopic struct {
	lines      []line
	totalCount int64
}

// sendDigest sends nothing when nothing needs attention.
func (m *mailer) sendDigest(ctx context.Context, job outbox.DigestMail) error {
	to, err := m.loadRecipient(ctx, job.OrgID, job.UserID)
	if err != nil || !to.IsDigestEnabled {
		return err
	}
	sections, err := m.buildDigestSections(ctx, to)
	if err != nil || len(sections) == 0 {
		return err
	}
	placeholders := values{"Organisation": to.OrganisationName, "Day": to.formatDay(time.Now())}
	return m.sender.send(ctx, to, message{
		Subject:    to.translate("digest.subject", placeholders),
		Paragraphs: []string{to.translate("digest.introduction", placeholders)},
		Sections:   sections,
		Footer:     to.translate("digest.footer", nil),
	})
}

func (m *mailer) buildDigestSections(ctx context.Context, to recipient) (sections []section, err error) {
	for _, source := range []struct {
		titleKey  string
		isVisible bool
		load      func(context.Context, recipient) (digestTopic, error)
	}{
		{"digest.checkOuts", true, m.loadOverdueCheckOuts},
		{"digest.tasks", true, m.loadOverdueTasks},
		{"digest.approvals", to.Role == api.RoleSupervisor, m.loadWaitingApprovals},
		{"digest.lowStock", to.Role != api.RoleOfficer, m.loadLowStock},
	} {
		if !source.isVisible {
			continue
		}
		topic, err := source.load(ctx, to)
		if err != nil {
			return nil, fmt.Errorf("load %s: %w", source.titleKey, err)
		}
		if topic.totalCount == 0 {
			continue
		}
		built := section{Title: to.translateCount(source.titleKey, topic.totalCount), Lines: topic.lines}
		if topic.totalCount > maxDigestLineCount {
			built.Remainder = to.translateCount("digest.remainder", topic.totalCount-maxDigestLineCount)
		}
		sections = append(sections, built)
	}
	return sections, nil
}

func (m *mailer) loadOverdueCheckOuts(ctx context.Context, to recipient) (topic digestTopic, err error) {
	rows, err := m.queries.ListOverdueCheckOuts(ctx, mailerdb.ListOverdueCheckOutsParams{
		OrgID: to.OrgID, UserID: to.ID, IsSupervisor: to.Role == api.RoleSupervisor, RowLimit: maxDigestLineCount,
	})
	for _, row := range rows {
		topic.addLine(row.TotalCount, joinParts(row.Code, row.Description), joinParts(row.HolderName, describeDueDay(to, row.DueAt)))
	}
	return topic, err
}

func (m *mailer) loadOverdueTasks(ctx context.Context, to recipient) (topic digestTopic, err error) {
	rows, err := m.queries.ListOverdueTasks(ctx, mailerdb.ListOverdueTasksParams{
		OrgID: to.OrgID, UserID: to.ID, IsSupervisor: to.Role == api.RoleSupervisor, RowLimit: maxDigestLineCount,
	})
	for _, row := range rows {
		topic.addLine(row.TotalCount, row.Title, joinParts(row.AssigneeName, describeDueDay(to, row.DueAt)))
	}
	return topic, err
}

func (m *mailer) loadWaitingApprovals(ctx context.Context, to recipient) (topic digestTopic, err error) {
	rows, err := m.queries.ListWaitingApprovals(ctx, mailerdb.ListWaitingApprovalsParams{OrgID: to.OrgID, RowLimit: maxDigestLineCount})
	for _, row := range rows {
		detailKey := "digest.runSubmitted"
		if row.IsTake {
			detailKey = "digest.takeSubmitted"
		}
		topic.addLine(row.TotalCount, row.Name, to.translate(detailKey, values{"Day": to.formatDay(row.SubmittedAt)}))
	}
	return topic, err
}

func (m *mailer) loadLowStock(ctx context.Context, to recipient) (topic digestTopic, err error) {
	rows, err := m.queries.ListLowStock(ctx, mailerdb.ListLowStockParams{OrgID: to.OrgID, RowLimit: maxDigestLineCount})
	for _, row := range rows {
		topic.addLine(row.TotalCount, joinParts(row.Code, row.Name), to.translate("digest.stockLevel", values{
			"Quantity": to.formatNumber(row.Quantity), "Unit": row.Unit, "Level": to.formatNumber(row.ReorderLevel),
		}))
	}
	return topic, err
}

func (t *digestTopic) addLine(totalCount int64, title, detail string) {
	t.totalCount = totalCount
	t.lines = append(t.lines, line{title, detail})
}

func describeDueDay(to recipient, dueAt time.Time) string {
	return to.translate("digest.wasDue", values{"Day": to.formatDay(dueAt)})
}

func joinParts(parts ...string) string {
	return strings.Join(parts, " · ")
}
