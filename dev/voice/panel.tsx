import { Panel, Toggle, useKnob, type PanelProps } from '../workbench/controls';

const MAX_PHRASE_COUNT = 4;

export function VoicePanel({ phone: { voice } }: PanelProps) {
  const phrases = useKnob(voice.spokenPhrases);
  return (
    <Panel title="Voice">
      <Toggle label="In a call" knob={voice.inCall} />
      {phrases.length === 0 && <p>Nothing spoken. Voice is a switch in Settings.</p>}
      {phrases.slice(-MAX_PHRASE_COUNT).map((phrase, index) => (
        <p key={index}>“{phrase}”</p>
      ))}
    </Panel>
  );
}
