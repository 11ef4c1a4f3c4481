import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { SheetActions } from '@/components/ui/confirm-sheet';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { toAppError, type AppError } from '@/errors/app-error';
import { describeError } from '@/i18n/describe-error';
import type { Playlist } from '@/playlists/playlist';
import type { NameProblem } from '@/playlists/playlist-name';
import { useRuntime } from '@/runtime/runtime-context';

interface PlaylistNameSheetProps {
  /** The playlist to rename. Without it the sheet creates one. */
  playlist?: Playlist;
  onSaved?(playlistId: string): void;
  onClose(): void;
}

type NameFormProps = Omit<PlaylistNameSheetProps, 'onSaved'> & { onSaved(playlistId: string): void };

// The text is state of the sheet's content: passed in from outside, it would reach the field a render late.
function NameForm({ playlist, onSaved, onClose }: NameFormProps): ReactElement {
  const { t } = useTranslation();
  const { playlists } = useRuntime();
  const [name, setName] = useState(playlist?.name ?? '');
  const [problem, setProblem] = useState<NameProblem | AppError | null>(null);
  const error =
    typeof problem === 'string'
      ? t(`playlists.nameProblems.${problem}`)
      : problem && describeError(t, problem);

  function savePlaylist(): string {
    if (!playlist) return playlists.createPlaylist(name);
    playlists.renamePlaylist(playlist.id, name);
    return playlist.id;
  }

  function submitName(): void {
    const nameProblem = playlists.checkName(name, playlist?.id);
    if (nameProblem) return setProblem(nameProblem);
    try {
      onSaved(savePlaylist());
    } catch (thrown) {
      setProblem(toAppError(thrown));
    }
  }

  return (
    <SheetActions>
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('playlists.name')}
        value={name}
        error={error}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={submitName}
        onChangeText={(text) => {
          setName(text);
          setProblem(null);
        }}
      />
      <Button label={t('common.save')} onPress={submitName} />
      <Button variant="surface" label={t('common.cancel')} onPress={onClose} />
    </SheetActions>
  );
}

export function PlaylistNameSheet({ playlist, onSaved, onClose }: PlaylistNameSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen title={t(playlist ? 'playlists.rename' : 'playlists.create')} onClose={onClose}>
      <NameForm
        playlist={playlist}
        onClose={onClose}
        onSaved={(playlistId) => {
          onClose();
          onSaved?.(playlistId);
        }}
      />
    </Sheet>
  );
}
